/** A PushGateway that records its calls. */
export const createFakePush = () => {
  const registeredTokens = [];
  const sends = [];

  return {
    registeredTokens,
    sends,
    register: async (token) => {
      registeredTokens.push(token);
    },
    send: async (userId, payload) => {
      sends.push({ userId, payload });
    },
  };
};
