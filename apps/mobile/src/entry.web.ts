// Libraries make errors as they load. To note where, V8 would parse the whole bundle again if its top level were still running.
// eslint-disable-next-line @typescript-eslint/no-require-imports
queueMicrotask(() => require('expo-router/entry'));
