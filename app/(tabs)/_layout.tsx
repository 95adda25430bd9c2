import { Tabs } from 'expo-router';
import { TabBar } from '@/components/shell/TabBar';

export default function TabsLayout() {
  return <Tabs backBehavior="history" screenOptions={{ headerShown: false }} tabBar={(bar) => <TabBar {...bar} />} />;
}
