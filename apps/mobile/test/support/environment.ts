import { Platform } from 'react-native';

// Babel inlines this variable, but jest runs expo-router without Babel.
Object.assign(process.env, { EXPO_OS: Platform.OS });

// Node's default. jest-expo reads the file of each frame to find a mock, and jest keeps 100 frames.
Error.stackTraceLimit = 10;
