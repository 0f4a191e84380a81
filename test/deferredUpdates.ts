// Wraps the state updates that libraries schedule on timers in act, as no test can await them.
import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
// This import replaces requestAnimationFrame, so it must run before the wrapper is installed.
import 'react-native-worklets';

notifyManager.setNotifyFunction(notify => act(notify));

// FlashList renders its remaining rows in an animation frame.
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = callback => requestFrame(time => act(() => void callback(time)));
