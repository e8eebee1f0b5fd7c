// The stores need only this much of React Native, so their tests run without loading it.
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
