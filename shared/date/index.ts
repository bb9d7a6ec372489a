export * from './localDate';
export * from './calendarNames';
export * from './parseClockTime';
export * from './parseDate';
export * from './parseDuration';
export * from './timeUnits';
