declare module '*.wav' {
  /** Metro's reference to a bundled asset. */
  const asset: number;
  export default asset;
}
