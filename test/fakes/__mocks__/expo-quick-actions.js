import {createEmitter} from '../../../src/utils/emitter';

export const mockActionEmitter = createEmitter();

export let initial;

export function mockSetInitialAction(action) {
  initial = action;
}

export const setItems = jest.fn(async () => {});

export const addListener = listener => ({
  remove: mockActionEmitter.subscribe(listener),
});
