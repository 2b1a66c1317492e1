import { Platform } from 'react-native';

// Babel inlines this variable, but jest runs expo-router without Babel.
Object.assign(process.env, { EXPO_OS: Platform.OS });

// Node's default. React captures a stack for every element, which is slow at jest's 100 frames.
Error.stackTraceLimit = 10;
