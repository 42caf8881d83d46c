import { useState } from 'react';

/**
 * Lets an async function wait for the user. `askUser(question)` exposes `question` until
 * `answerQuestion(answer)` is called, and resolves to that `answer`.
 */
export function usePrompt() {
  const [prompt, setPrompt] = useState(null);

  return {
    question: prompt?.question,
    askUser: (question) => new Promise((resolve) => setPrompt({ question, resolve })),
    answerQuestion(answer) {
      prompt?.resolve(answer);
      setPrompt(null);
    },
  };
}
