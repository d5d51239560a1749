import {phone} from '../../support/fakePhone';

/** Fails the native calls that match, until the returned function is called. */
export function failCalls(matches) {
  const before = phone.beforeCall;
  phone.beforeCall = async (operation, subject) => {
    if (matches(operation, subject)) {
      throw new Error(`${operation} failed`);
    }
  };
  return () => (phone.beforeCall = before);
}

/** Holds the next call of this kind, until the returned function is called. */
export function holdNext(held) {
  let release;
  const gate = new Promise(resolve => (release = resolve));
  let holding = false;
  phone.beforeCall = async operation => {
    if (operation === held && !holding) {
      holding = true;
      await gate;
    }
  };
  return release;
}
