import { getFakeSetting } from '../fakeSettings';

/** Two close frequencies beat against each other, which moves the level meter. */
const FREQUENCIES_HZ = [220, 221.3];
const GAIN = 0.1;

function createToneStream(): MediaStream {
  const context = new AudioContext();
  const destination = context.createMediaStreamDestination();
  const gain = new GainNode(context, { gain: GAIN });
  gain.connect(destination);
  for (const frequency of FREQUENCIES_HZ) {
    const oscillator = new OscillatorNode(context, { frequency });
    oscillator.connect(gain);
    oscillator.start();
  }
  return destination.stream;
}

/** Lets a computer without a microphone record a tone while the `microphone` setting is `tone`. */
export function installFakeMicrophone(): void {
  const { mediaDevices } = navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async (constraints) =>
    constraints?.audio && getFakeSetting('microphone') === 'tone'
      ? createToneStream()
      : getUserMedia(constraints);
}
