import * as fc from 'fast-check';

import {
  encodeMoveCommand,
  encodeSetPositionCommand,
  encodeSetSpeedCommand,
  getReplyValue,
  parseReply,
} from './protocol';

describe('encoding', () => {
  it.each([
    [0, ':050#'],
    [5300, ':055300#'],
    [123_456, ':05123456#'],
  ])('encodes a move to %d with no line ending', (target, expectedCommand) => {
    expect(encodeMoveCommand(target)).toBe(expectedCommand);
  });

  it.each([-1, 1.5, NaN, Infinity, 1e21, 2 ** 31, '5', null])(
    'throws on the target %p',
    (target) => {
      expect(() => encodeMoveCommand(target)).toThrow(
        /^target must be an integer/,
      );
    },
  );

  it('throws on a negative position to set', () => {
    expect(() => encodeSetPositionCommand(-1)).toThrow(
      /^position must be an integer/,
    );
  });

  it('encodes a speed as the firmware index', () => {
    expect(encodeSetSpeedCommand('medium')).toBe(':151#');
  });
});

describe('parsing', () => {
  it.each([
    ['position', 'P5000#', 5000],
    ['position', 'P123456#', 123_456],
    ['position', 'P4294967276#', -20],
    ['isMoving', 'I0#', false],
    ['isMoving', 'I00#', false],
    ['isMoving', 'I01#', true],
    ['temperatureC', 'Z-3.25#', -3.25],
    ['temperatureC', 'Z12.500#', 12.5],
    ['deviceMax', 'M2000000000#', 2_000_000_000],
    ['firmwareVersion', 'F324#', '324'],
    ['firmwareVersion', 'FmyFP2DRV\r\n324#', '324'],
    ['hasTemperatureCompensation', '11#', true],
    ['hasBacklashOut', '51#', true],
    ['hasBacklashOut', '41#', true],
    ['backlashInSteps', '6255#', 255],
  ])('reads %s from %j', (name, frame, expectedValue) => {
    expect(getReplyValue(name, parseReply(frame))).toBe(expectedValue);
  });

  it.each([
    'P#',
    'P12x#',
    'P1.5#',
    'P4294967296#',
    'I2#',
    'EOK',
    '#',
    'ENO#',
    'P12P12400#',
    '\xfe\x00#',
  ])('treats %j as unparseable', (frame) => {
    expect(parseReply(frame)).toBeNull();
  });

  it('parses a reply that the app never requests', () => {
    expect(parseReply('l0#')).toEqual({ tag: 'l', valueText: '0' });
  });

  it('takes no value from a reply to another query', () => {
    expect(getReplyValue('position', parseReply('M10000#'))).toBeUndefined();
  });

  it('never throws on arbitrary bytes', () => {
    fc.assert(
      fc.property(fc.uint8Array(), (bytes) => {
        expect(() =>
          parseReply(`${String.fromCharCode(...bytes)}#`),
        ).not.toThrow();
      }),
      { seed: 1, numRuns: 5000 },
    );
  });
});
