// In development, React serializes changed props for its performance tracks when the console has
// `timeStamp`. With a long session's points that blocks for seconds. This must run before React loads.
Object.assign(console, { timeStamp: undefined });
