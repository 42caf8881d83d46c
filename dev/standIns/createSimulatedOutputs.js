/** Returns `speech`, `haptics` and `keepAwake` services that only record what they are asked. */
export function createSimulatedOutputs() {
  const utterances = [];
  const vibrations = [];
  let isAwake = false;

  return {
    speech: { utterances, speak: (text) => utterances.push(text), stop: async () => {} },
    haptics: { vibrations, vibrate: async (type) => vibrations.push(type) },
    keepAwake: {
      isActive: () => isAwake,
      async activate() {
        isAwake = true;
      },
      async deactivate() {
        isAwake = false;
      },
    },
  };
}
