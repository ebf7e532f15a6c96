import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '../../../shared/api/types';
import { Button, Text } from '../../../shared/ui';
import { useSocialSignIn } from '../hooks/useSocialSignIn';

export function SocialSignIn({
  provider,
}: {
  provider: Schemas['OpenIdProviderRead'];
}): ReactElement {
  const signIn = useSocialSignIn(provider);
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text variant="caption" tone="neutral">
          or
        </Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      <Button
        label={`Continue with ${provider.name}`}
        variant="secondary"
        isBusy={signIn.isRunning}
        onPress={signIn.run}
      />
    </>
  );
}
