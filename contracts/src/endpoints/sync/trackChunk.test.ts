import fc from 'fast-check';
import {
  concatenateTracks,
  convertPointsToTrack,
  sliceTrack,
} from '../../records/track';
import {
  packTrackChunks,
  trimTrackChunks,
  unpackTrackChunks,
} from './chunkTransfer';
import { decodeTrackChunk, encodeTrackChunks } from './trackChunk';

const createScaledArbitrary = (limit, scale) =>
  fc
    .integer({ min: -limit * scale, max: limit * scale })
    .map(value => value / scale);
const pointArbitrary = fc.record({
  lat: createScaledArbitrary(90, 1e8),
  lon: createScaledArbitrary(180, 1e8),
  t: fc.integer({ min: 0, max: Date.UTC(9999, 0) }),
  crossTrackCm: createScaledArbitrary(1e10, 10),
  passNumber: fc.constantFrom(0, 1, 0xffffffff),
  flags: fc.constantFrom(2, 255),
});

function decodeChunks(chunks) {
  return concatenateTracks(chunks.map(chunk => decodeTrackChunk(chunk.bytes)));
}

test('points anywhere in the valid ranges survive a transfer exactly', () => {
  const track = convertPointsToTrack(
    fc.sample(pointArbitrary, { seed: 1, numRuns: 2500 }),
  );
  const chunks = unpackTrackChunks(packTrackChunks(encodeTrackChunks(track)));
  expect(chunks.map(chunk => chunk.firstSequenceNumber)).toEqual([
    0, 1024, 2048,
  ]);
  expect(decodeChunks(chunks)).toEqual(track);
  expect(decodeChunks(trimTrackChunks(chunks, 1000, 1030))).toEqual(
    sliceTrack(track, 1000, 1030),
  );
});

test('format 1 keeps its bytes', () => {
  const track = convertPointsToTrack([
    {
      lat: 1e-6,
      lon: -1e-8,
      t: 1000,
      crossTrackCm: 0.5,
      passNumber: 3,
      flags: 2,
    },
    {
      lat: 1.1e-6,
      lon: -1e-8,
      t: 1300,
      crossTrackCm: -0.5,
      passNumber: 3,
      flags: 2,
    },
    {
      lat: 1.2e-6,
      lon: -1e-8,
      t: 1600,
      crossTrackCm: -0.5,
      passNumber: 3,
      flags: 2,
    },
  ]);
  const bytes = Buffer.from('0206c8011400010000d00fd804000a1300060604', 'hex');
  expect(decodeTrackChunk(bytes)).toEqual(track);
  expect(Buffer.from(encodeTrackChunks(track)[0].bytes)).toEqual(bytes);
});

test('every truncation of a chunk or a transfer is refused', () => {
  const track = convertPointsToTrack(
    fc.sample(pointArbitrary, { seed: 2, numRuns: 3 }),
  );
  const [chunk] = encodeTrackChunks(track);
  const body = packTrackChunks([chunk]);
  for (let length = 1; length < chunk.bytes.length; length++) {
    expect(() => decodeTrackChunk(chunk.bytes.slice(0, length))).toThrow(
      RangeError,
    );
    expect(() => unpackTrackChunks(body.slice(0, length))).toThrow(/truncated/);
  }
});
