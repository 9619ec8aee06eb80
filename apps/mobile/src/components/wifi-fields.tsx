import type { WifiScanSource } from '@gatepost/client';
import type { WifiCredentials, WifiNetwork } from '@gatepost/protocol';
import { IconButton } from '@gatepost/ui';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from './form-text-field.tsx';
import { WifiNetworkList } from './wifi-network-list.tsx';

export interface WifiFieldsProps {
  /** A form that validates with `wifiCredentialsSchema`. */
  form: UseFormReturn<WifiCredentials, unknown, WifiCredentials>;
  /** Null if the controller cannot be asked for its networks. */
  scanSource: WifiScanSource | null;
  onSubmit: () => void;
}

// Every byte is significant, so the keyboard must not alter or store the text.
const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} as const;

// iOS substitutes these for typed quotes, and React Native cannot turn that off
// for a field that accepts any script. Either form can be the network's name.
const CURLY_QUOTE = /[‘’“”]/;

export function WifiFields({
  form,
  scanSource,
  onSubmit,
}: WifiFieldsProps): ReactElement {
  const { t } = useTranslation('setup');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const ssid = useWatch({ control: form.control, name: 'ssid' });

  function selectNetwork(network: WifiNetwork): void {
    form.setValue('ssid', network.ssid, { shouldValidate: true });
    if (network.isSecured) form.setFocus('password');
    else form.setValue('password', '', { shouldValidate: true });
  }

  return (
    <>
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={form.control}
        name="ssid"
        label={t('wifi.ssidLabel')}
        hint={t(
          CURLY_QUOTE.test(ssid) ? 'wifi.curlyQuoteHint' : 'wifi.ssidHint'
        )}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('wifi.passwordLabel')}
        hint={t('wifi.passwordHint')}
        // On iOS, this keyboard keeps Smart Punctuation from replacing quotes.
        keyboardType="ascii-capable"
        secureTextEntry={!isPasswordVisible}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
        trailing={
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            color="textSecondary"
            label={t(
              isPasswordVisible ? 'wifi.hidePassword' : 'wifi.showPassword'
            )}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {scanSource && (
        <WifiNetworkList
          source={scanSource}
          selectedSsid={ssid}
          onSelect={selectNetwork}
        />
      )}
    </>
  );
}
