import { parseRequest } from '../../functions/shared/parseRequest.js';
import { callFunction, getFunctionsUrl } from '../support/backend.js';
import { listFunctionNames } from '../support/functionDeclarations.js';
import { listHandlerPaths } from '../support/functionSources.js';
import {
  CALLABLE_PARAMETERS,
  INVALID_PATHS,
  listInvalidRequests,
} from '../support/invalidRequests.js';

describe.each(listFunctionNames('callableTrigger'))('%s', (name) => {
  test('answers invalid-argument to missing, mistyped, non-finite and oversized input', async () => {
    const wrongAnswers = [];
    for (const { fault, path, data } of listInvalidRequests(name)) {
      const code = await callFunction(name, data).then(
        () => 'ok',
        (error) => error.code ?? error.message,
      );
      if (code !== 'invalid-argument') wrongAnswers.push({ fault, path, code });
    }

    expect(wrongAnswers).toEqual([]);
  });
});

// `checkConnection` reads no input.
const HTTP_FUNCTION_NAMES = listFunctionNames('httpsTrigger').filter(
  (name) => name !== 'checkConnection',
);

describe.each(HTTP_FUNCTION_NAMES)('%s', (name) => {
  test('answers 400 to missing, mistyped, non-finite and oversized input', async () => {
    const wrongAnswers = [];
    for (const path of Object.values(INVALID_PATHS[name]).flat()) {
      const response = await fetch(`${getFunctionsUrl()}/${name}${path}`);
      const body = await response.text();
      if (response.status !== 400) wrongAnswers.push({ path: path.slice(0, 80), body });
    }

    expect(wrongAnswers).toEqual([]);
  });
});

// Without this, an invalid sample would make every request above fail for the wrong reason.
test.each(listFunctionNames('callableTrigger'))(
  'the sample of %s is valid and complete',
  async (name) => {
    const { requestSchema } = await import(listHandlerPaths().get(name));
    const sample = { ...CALLABLE_PARAMETERS[name].required, ...CALLABLE_PARAMETERS[name].optional };

    const parameters = parseRequest(requestSchema, sample);

    expect(Object.keys(parameters).sort()).toEqual(Object.keys(requestSchema.fields).sort());
  },
);
