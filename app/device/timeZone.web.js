// A browser's dates follow the system's time zone by themselves.
export const followTimeZone = () => {};
