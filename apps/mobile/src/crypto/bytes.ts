export type Bytes = Uint8Array<ArrayBuffer>;

export function concatenateBytes(first: Bytes, second: Bytes): Bytes {
  return Uint8Array.from([...first, ...second]);
}

export function encodeUtf8(text: string): Bytes {
  return Uint8Array.from(new TextEncoder().encode(text));
}

export function decodeUtf8(bytes: Bytes): string {
  return new TextDecoder().decode(bytes);
}

export function encodeBase64(bytes: Bytes): string {
  return btoa(String.fromCharCode(...bytes));
}

export function decodeBase64(text: string): Bytes {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

export function encodeHex(bytes: Bytes): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
