const MOST_FRAMES = 8;
/** A place in the app's code, as V8, Hermes and Safari each end a line of the stack. */
const PLACE = /([\w.-]+)(?:[?&][^\s:]*)?:(\d+):(\d+)\)?$/;
const CALLER = /^(?:\s+at (?:async |new )?([\w$.<>]+) \(|([\w$.<>]+)@)/;

const wordOnly = (value) => (/^[\w.-]{1,40}$/.test(value ?? '') ? String(value) : undefined);

/** An error's kind and its place in the code. Its message is left out, since a message can quote what a student wrote. */
export function traceOf(error) {
  const frames = String(error?.stack ?? '')
    .replace(error?.message ?? '', '')
    .split('\n')
    .flatMap((line) => {
      const [place, caller] = [PLACE.exec(line), CALLER.exec(line)];
      return place ? `${caller?.[1] ?? caller?.[2] ?? '?'} ${place.slice(1).join(':')}` : [];
    });
  return {
    name: wordOnly(error?.name) ?? typeof error,
    code: wordOnly(error?.code),
    frames: frames.slice(0, MOST_FRAMES),
  };
}
