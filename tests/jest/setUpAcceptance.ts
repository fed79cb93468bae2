import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15_000 });

// Server responses update components at any time, so no act() scope can enclose every update.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
