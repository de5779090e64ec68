import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { fixedServer } from '../../device/fixedServer';
import { useCompany } from '../../hooks/useSession';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { forgetServer } from '../../store/company';
import { signIn } from '../../store/signIn';
import { Welcome } from './Welcome';

export default function SignInScreen({ server }: { server: string }): ReactElement {
  const dispatch = useAppDispatch();
  const company = useCompany();
  const problem = useAppSelector(state => state.session.problem);

  return (
    <Welcome
      title={company?.name ?? 'Learning'}
      lead="Your courses, sessions and certificates"
    >
      {problem && <Notice tone={problem.tone}>{problem.message}</Notice>}
      <Button
        label="Sign in with company account"
        icon="shield-account"
        className="min-h-14"
        onPress={() => dispatch(signIn(server))}
      />
      <Text variant="caption" className="text-center">
        {company?.demo
          ? 'This is a demo company. Its people are invented.'
          : "Your company's own sign-in page opens next."}
      </Text>
      {!fixedServer && (
        <Button
          label={`Not ${new URL(server).host}? Change address`}
          variant="link"
          onPress={() => dispatch(forgetServer())}
        />
      )}
    </Welcome>
  );
}
