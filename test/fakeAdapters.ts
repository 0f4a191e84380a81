/** An object whose every method is a mock that resolves to undefined. */
function createMockService() {
  return new Proxy(
    {},
    { get: (mocks, name) => (mocks[name] ??= jest.fn().mockResolvedValue(undefined)) },
  );
}

export function createFakeAdapters() {
  return {
    DateTimePicker: 'DateTimePicker',
    ImageViewer: 'ImageViewer',
    VideoEmbed: 'VideoEmbed',
    mediaFiles: createMockService(),
    pushService: Object.assign(createMockService(), {
      onReceive: jest.fn(() => jest.fn()),
      onOpen: jest.fn(() => jest.fn()),
    }),
    reminderScheduler: createMockService(),
    sharing: createMockService(),
    signInProvider: createMockService(),
    tokenStorage: createMockService(),
  };
}
