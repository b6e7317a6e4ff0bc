// In a browser an image is an in-memory blob, and no file is cached.
export const cache = { deleteFile: (uri) => URL.revokeObjectURL(uri), clearAll() {} };
