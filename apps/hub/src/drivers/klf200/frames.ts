export interface Frame {
  command: number;
  data: Buffer;
}

// SLIP (RFC 1055) delimits frames and escapes its own two bytes.
const END = 0xc0;
const ESCAPE = 0xdb;
const ESCAPED_END = 0xdc;
const ESCAPED_ESCAPE = 0xdd;

// A frame is a protocol id, a length, a 16-bit command, the data and a checksum.
const PROTOCOL_ID = 0;
const HEADER_BYTES = 4;
/** The length byte counts itself, the command and the data. */
const LENGTH_OVERHEAD_BYTES = 3;
/** The longest frame, with every byte escaped. */
const MAX_PACKET_BYTES = 2 * 257;

function computeChecksum(bytes: Uint8Array): number {
  return bytes.reduce((checksum, byte) => checksum ^ byte, 0);
}

function escapeByte(byte: number): number[] {
  if (byte === END) return [ESCAPE, ESCAPED_END];
  return byte === ESCAPE ? [ESCAPE, ESCAPED_ESCAPE] : [byte];
}

export function encodeFrame({ command, data }: Frame): Buffer {
  const header = Buffer.from([PROTOCOL_ID, data.length + LENGTH_OVERHEAD_BYTES, 0, 0]);
  header.writeUInt16BE(command, 2);
  const body = Buffer.concat([header, data]);
  return Buffer.from([END, ...[...body, computeChecksum(body)].flatMap(escapeByte), END]);
}

function unescapePacket(packet: number[]): Buffer | undefined {
  const bytes: number[] = [];
  let isEscaped = false;
  for (const byte of packet) {
    if (isEscaped && byte !== ESCAPED_END && byte !== ESCAPED_ESCAPE) return undefined;
    if (isEscaped) bytes.push(byte === ESCAPED_END ? END : ESCAPE);
    else if (byte !== ESCAPE) bytes.push(byte);
    isEscaped = byte === ESCAPE;
  }
  return isEscaped ? undefined : Buffer.from(bytes);
}

function decodePacket(packet: number[]): Frame | undefined {
  const bytes = unescapePacket(packet);
  if (!bytes || bytes.length <= HEADER_BYTES) return undefined;
  const data = bytes.subarray(HEADER_BYTES, -1);
  const isValid =
    bytes[0] === PROTOCOL_ID &&
    bytes[1] === data.length + LENGTH_OVERHEAD_BYTES &&
    bytes.at(-1) === computeChecksum(bytes.subarray(0, -1));
  return isValid ? { command: bytes.readUInt16BE(2), data } : undefined;
}

/** Returns a function that gives the frames which each chunk completes, without damaged ones. */
export function createFrameDecoder(): (chunk: Uint8Array) => Frame[] {
  let packet: number[] = [];
  return (chunk) => {
    const frames: Frame[] = [];
    for (const byte of chunk) {
      if (byte === END) {
        const frame = decodePacket(packet);
        if (frame) frames.push(frame);
        packet = [];
      } else if (packet.length <= MAX_PACKET_BYTES) {
        packet.push(byte);
      }
    }
    return frames;
  };
}
