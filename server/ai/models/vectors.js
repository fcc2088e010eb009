/** The cosine of two unit vectors: near 1 for texts that mean the same, near 0 for unrelated ones. */
export function closeness(a, b) {
  let sum = 0;
  for (let i = 0; i < a.length; i += 1) sum += a[i] * b[i];
  return sum;
}

export function toUnitLength(vector) {
  const length = Math.sqrt(closeness(vector, vector));
  return Float32Array.from(vector, (value) => value / length);
}
