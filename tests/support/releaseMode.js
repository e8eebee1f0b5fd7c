// Tests run the app as it is released. One that needs the development build sets this itself.
global.__DEV__ = false;

// React takes a stack trace for every element, a fifth of a test's time. A failure needs few frames.
Error.stackTraceLimit = 5;
