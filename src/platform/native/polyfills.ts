// Globals that Hermes lacks and dependencies read while they load.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import { TextDecoder } from '@exodus/bytes/encoding.js';

Object.assign(globalThis, { TextDecoder });
