import '@/global.css';
import '@/lib/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppShell } from '@/components/shell/AppShell';
import { FailureState } from '@/components/ui';
import { useAppReady } from '@/hooks/useAppReady';
import { queries } from '@/lib/queries';

export default function Root() {
  if (!useAppReady()) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <QueryClientProvider client={queries}>
        <AppShell />
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return (
    <View className="flex-1 justify-center bg-parchment">
      <FailureState error={error} onRetry={retry} />
    </View>
  );
}
