// React Native's `Vibration`, after Vibration.js and VibrationModule.kt: at the motor's own strength.
import { handset } from './handset';

export const Vibration = { vibrate: pattern => void handset.felt.push(pattern) };
