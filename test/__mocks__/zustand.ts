// Resets every store between tests, as zustand's testing guide describes.
const zustand = jest.requireActual('zustand');

const stores = [];

function createTrackedStore(initializer) {
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

export const { createStore, useStore } = zustand;

export const create = initializer =>
  initializer ? createTrackedStore(initializer) : createTrackedStore;

beforeEach(() => {
  stores.forEach(store => store.setState(store.getInitialState(), true));
});
