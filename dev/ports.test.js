import { getPorts } from './ports.js';

describe('getPorts', () => {
  it('uses the default emulator ports for the dev set', () => {
    expect(getPorts('dev', {})).toMatchObject({ auth: 9099, firestore: 8080, functions: 5001 });
  });

  it('adds EMBELLIE_PORT_OFFSET', () => {
    expect(getPorts('dev', { EMBELLIE_PORT_OFFSET: '200' }).firestore).toBe(8280);
  });

  it('shares no port between sets or between offsets that are multiples of 100', () => {
    const ports = ['dev', 'scratch', 'test1', 'test2'].flatMap((name) =>
      Object.values(getPorts(name, {})),
    );

    expect(new Set(ports.map((port) => port % 100)).size).toBe(ports.length);
  });

  it('rejects an offset that is not an integer', () => {
    expect(() => getPorts('dev', { EMBELLIE_PORT_OFFSET: '1e3' })).toThrow('received "1e3"');
  });
});
