export const NEUROLOGY = `
Lumbar puncture*
Electroencephalography* | Elektroencefalografia | Elektroencefalografie | | EEG
Electromyography* | Elektromyografia | Elektromyografie | | EMG
Evoked potentials* | Evokované potenciály | Evokované potenciály | | VEP; BAEP; SSEP
Intravenous thrombolysis* | Intravenózna trombolýza | Intravenózní trombolýza | Systémová trombolýza | IVT?
Botulinum toxin injection*
Electroconvulsive therapy | Elektrokonvulzívna terapia | Elektrokonvulzivní terapie | | ECT; EKT
Vascular duplex ultrasound
`;
