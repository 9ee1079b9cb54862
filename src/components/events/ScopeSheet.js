import { useTranslation } from 'react-i18next';

import Button from '../common/Button';
import Sheet from '../common/Sheet';

const SCOPES = ['this', 'following', 'all'];

/** Asks which occurrences a change applies to. Takes the `scopeSheetProps` of `useScopePrompt`. */
const ScopeSheet = ({ request, onAnswer }) => {
  const { t } = useTranslation();
  // One occurrence cannot have a rule of its own.
  const scopes = request?.isRuleChanged ? SCOPES.filter((scope) => scope !== 'this') : SCOPES;

  return (
    <Sheet
      isVisible={request !== null}
      title={t(request?.isDelete ? 'events.scope.deleteTitle' : 'events.scope.editTitle')}
      subtitle={request?.title}
      onClose={() => onAnswer(null)}
    >
      {scopes.map((scope) => (
        <Button
          key={scope}
          label={t(`events.scope.${scope}`)}
          variant="tinted"
          tone={request?.isDelete ? 'danger' : 'event'}
          onPress={() => onAnswer(scope)}
        />
      ))}
    </Sheet>
  );
};

export default ScopeSheet;
