// The tests of a file share one fake clock, so a pending timer would fire in the next test.
afterEach(() => jest.clearAllTimers());
