/** Makes the AI stand-in answer 'accept', 'reject', 'unsure', 'fail' or 'malformed' for a name. */
export async function setAiOutcome(name, outcome) {
  const response = await fetch(`${process.env.AI_API_URL}/control`, {
    method: 'PUT',
    body: JSON.stringify({ name, outcome }),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`The AI stand-in refused the outcome ${outcome}: ${body}`);
}
