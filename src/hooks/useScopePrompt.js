import { useState } from 'react';

/**
 * Drives a `ScopeSheet`. `askScope(request)` resolves to 'this', 'following' or 'all', or to null
 * if the user cancels. `request` is `{ title, isDelete, isRuleChanged }`.
 */
export const useScopePrompt = () => {
  const [request, setRequest] = useState(null);

  const askScope = (options) => new Promise((resolve) => setRequest({ ...options, resolve }));

  const handleAnswer = (scope) => {
    request?.resolve(scope);
    setRequest(null);
  };

  return { askScope, scopeSheetProps: { request, onAnswer: handleAnswer } };
};
