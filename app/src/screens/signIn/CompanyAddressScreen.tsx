import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch } from '../../hooks/useStore';
import { parseServerAddress } from '../../services/serverAddress';
import { loadCompany } from '../../store/company';
import { Welcome } from './Welcome';

const NO_ANSWER = 'No learning server answered there. Check the address and your connection.';

export default function CompanyAddressScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const [address, setAddress] = useState('');
  const [error, setError] = useState<string>();

  const connect = useAction(
    () => {
      const { server, problem } = parseServerAddress(address, __DEV__);
      setError(problem);
      return server && dispatch(loadCompany(server));
    },
    () => setError(NO_ANSWER),
  );

  return (
    <Welcome title="Find your company" lead="You only need to do this once on this device.">
      <TextField
        label="Company address"
        hint="It is the address that opens the learning site in a browser."
        placeholder="learning.example.com"
        value={address}
        error={error}
        onChange={setAddress}
        onSubmitEditing={connect.run}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        maxLength={2000}
      />
      <Button label="Continue" className="min-h-14" busy={connect.busy} onPress={connect.run} />
    </Welcome>
  );
}
