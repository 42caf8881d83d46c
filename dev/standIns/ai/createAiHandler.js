import { json } from 'node:stream/consumers';

const OUTCOME_TAG = /#(accept|reject|unsure|fail|malformed)\b/i;
const REASONS = {
  accept: {
    en: 'Demo check: this looks like a real place.',
    fr: 'Contrôle de démonstration : ce lieu semble bien exister.',
  },
  reject: {
    en: 'Demo check: the photos do not seem to show a place that the public can visit.',
    fr: 'Contrôle de démonstration : les photos ne semblent pas montrer un lieu ouvert au public.',
  },
  unsure: {
    en: 'Demo check: the photos are not enough to confirm this place.',
    fr: 'Contrôle de démonstration : les photos ne suffisent pas à confirmer ce lieu.',
  },
};

const createErrorResult = (status, message) => ({ status, body: { error: { message } } });

function createCompletion(model, content) {
  const choice = { index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' };
  return { body: { object: 'chat.completion', model, choices: [choice] } };
}

/**
 * Returns an HTTP listener that answers `POST /v1/chat/completions` without a model. It accepts a
 * place unless its name or description has a tag such as "#reject", or `PUT /control` has set
 * `{ name, outcome }`. Outcomes are kept per place name, so parallel tests do not interfere.
 */
export function createAiHandler() {
  const outcomesByName = new Map();

  function completeChat({ model, messages: [instructions, submission] }) {
    const { name, description } = JSON.parse(submission.content[0].text);
    const tag = OUTCOME_TAG.exec(`${name} ${description}`)?.[1].toLowerCase();
    const outcome = outcomesByName.get(name) ?? tag ?? 'accept';
    if (outcome === 'fail') return createErrorResult(503, 'Simulated failure.');
    if (outcome === 'malformed') return createCompletion(model, 'Sure! This place looks great.');
    const reason = REASONS[outcome][instructions.content.includes('in French') ? 'fr' : 'en'];
    return createCompletion(model, JSON.stringify({ reason, verdict: outcome }));
  }

  async function routeRequest(request) {
    switch (`${request.method} ${request.url}`) {
      case 'POST /v1/chat/completions':
        return completeChat(await json(request));
      case 'PUT /control': {
        const { name, outcome } = await json(request);
        outcomesByName.set(name, outcome);
        return { body: {} };
      }
      default:
        return createErrorResult(404, 'Not Found');
    }
  }

  return async (request, response) => {
    const { status = 200, body } = await routeRequest(request).catch((error) =>
      createErrorResult(400, error.message),
    );
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  };
}
