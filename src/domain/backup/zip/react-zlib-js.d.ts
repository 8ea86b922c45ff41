declare module 'react-zlib-js' {
  export interface ZlibStream {
    on(event: 'data', listener: (chunk: Uint8Array) => void): void;
    on(event: 'error' | 'end', listener: () => void): void;
    write(chunk: Uint8Array, done: () => void): void;
    end(): void;
  }

  const zlib: {
    createDeflateRaw(options: {level: number}): ZlibStream;
    createInflateRaw(options: {chunkSize: number}): ZlibStream;
  };
  export default zlib;
}
