// Tests run the app as it is released. One that needs the development build sets this itself.
global.__DEV__ = false;

// React takes a stack trace for every element, and Jest's 100 frames make that a fifth of a test.
Error.stackTraceLimit = 8;
