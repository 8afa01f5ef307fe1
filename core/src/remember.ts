/** Caches a pure function, starting afresh whenever `most` answers are held. */
export function remember<Key, Answer>(
  compute: (key: Key) => Answer,
  most = 20_000,
) {
  const known = new Map<Key, Answer>();
  return (key: Key) => {
    let answer = known.get(key);
    if (answer === undefined && !known.has(key)) {
      if (known.size >= most) known.clear();
      known.set(key, (answer = compute(key)));
    }
    return answer as Answer;
  };
}
