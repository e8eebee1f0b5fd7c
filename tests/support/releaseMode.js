// Tests run the app as it is released. One that needs the development build sets this itself.
global.__DEV__ = false;
