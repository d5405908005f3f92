import { redactError } from './redactError';

describe('redactError', () => {
  it('replaces the message with the name of the error', () => {
    const redacted = redactError(new SyntaxError('Unexpected token in swimmer@example.com'));

    expect(redacted.message).toBe('SyntaxError');
  });

  it('keeps only the frames of the stack', () => {
    const error = new RangeError('Invalid point\n    at 45.002, 7.001');
    error.stack = `RangeError: ${error.message}\n    at parseTrack (index.bundle:1:200)`;

    expect(redactError(error).stack).toBe('RangeError\n    at parseTrack (index.bundle:1:200)');
  });

  it('drops the cause and custom properties', () => {
    const error = Object.assign(new Error('Failed', { cause: 'token-1' }), { body: 'token-1' });

    expect(Object.getOwnPropertyNames(redactError(error)).sort()).toEqual(['message', 'stack']);
  });

  it('reports only the type of a thrown value that is not an error', () => {
    expect(redactError('swimmer@example.com').message).toBe('Thrown value of type string');
  });
});
