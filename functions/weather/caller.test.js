import { getCaller } from './caller.js';

function createRequest(forwardedFor, auth) {
  return { auth, rawRequest: { headers: { 'x-forwarded-for': forwardedFor } } };
}

describe('getCaller', () => {
  it("returns a signed-in caller's uid and address", () => {
    expect(getCaller(createRequest('192.0.2.7', { uid: 'user-1' }))).toEqual({
      uid: 'user-1',
      address: '192.0.2.7',
    });
  });

  it('ignores the addresses that the client wrote in the header', () => {
    expect(getCaller(createRequest('198.51.100.1, 192.0.2.7')).address).toBe('192.0.2.7');
  });

  it('treats the addresses of one IPv6 /48 as one', () => {
    expect(getCaller(createRequest('2001:db8:1:2:a:b:c:d')).address).toBe('2001:db8:1');
  });

  it('expands the zero groups of an IPv6 prefix', () => {
    expect(getCaller(createRequest('2001:db8::1')).address).toBe('2001:db8:0');
  });
});
