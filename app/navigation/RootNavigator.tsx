import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { RecentlyDeletedScreen } from "@/app/cards/recently-deleted-screen";
import { CustomItemScreen } from "@/app/custom-items/custom-item-screen";
import { CustomItemsScreen } from "@/app/custom-items/custom-items-screen";
import { CustomItemEditorScreen } from "@/app/editor/custom-item-editor-screen";
import { EditorScreen } from "@/app/editor/editor-screen";
import { ImportScreen } from "@/app/import/import-screen";
import { renderScreenFrame, STACK_PRESENTATION } from "@/app/navigation/covered-screens";
import { NotFoundScreen } from "@/app/navigation/not-found-screen";
import { TabNavigator } from "@/app/navigation/TabNavigator";
import { NewCardScreen } from "@/app/new-card/new-card-screen";
import { PaywallScreen } from "@/app/paywall/paywall-screen";
import { PlaybookScreen } from "@/app/playbooks/playbook-screen";
import { PracticeScreen } from "@/app/practice/practice-screen";
import { PresetsScreen } from "@/app/presets/presets-screen";
import { PrintScreen } from "@/app/print/print-screen";
import { ScriptScreen } from "@/app/scripts/script-screen";
import { PasskeysScreen } from "@/app/settings/passkeys-screen";
import { VersionHistoryScreen } from "@/app/settings/version-history-screen";
import { TerminologyScreen } from "@/app/terminology/terminology-screen";
import type { RootStackParamList } from "@/src/types/navigation.types";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenLayout={renderScreenFrame}
      screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Paywall" component={PaywallScreen} options={{ title: "Plans" }} />
      <Stack.Screen name="NewCard" component={NewCardScreen} options={{ title: "New Card" }} />
      <Stack.Screen name="Presets" component={PresetsScreen} options={{ title: "Preset Cards" }} />
      <Stack.Screen name="Editor" component={EditorScreen} options={{ title: "Card Editor" }} />
      <Stack.Screen
        name="RecentlyDeleted"
        component={RecentlyDeletedScreen}
        options={{ title: "Recently deleted" }}
      />
      <Stack.Screen name="Script" component={ScriptScreen} />
      <Stack.Screen name="Playbook" component={PlaybookScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Practice" component={PracticeScreen} />
      <Stack.Screen name="Print" component={PrintScreen} />
      <Stack.Screen name="Terminology" component={TerminologyScreen} />
      <Stack.Screen
        name="CustomItems"
        component={CustomItemsScreen}
        options={{ title: "Custom Items" }}
      />
      <Stack.Screen
        name="CustomItem"
        component={CustomItemScreen}
        options={{ title: "Custom Item" }}
      />
      <Stack.Screen
        name="CustomItemEditor"
        component={CustomItemEditorScreen}
        options={{ title: "Custom Item" }}
      />
      <Stack.Screen name="Passkeys" component={PasskeysScreen} />
      <Stack.Screen
        name="VersionHistory"
        component={VersionHistoryScreen}
        options={{ title: "Version history" }}
      />
      <Stack.Screen name="NotFound" component={NotFoundScreen} options={{ title: "Not found" }} />
    </Stack.Navigator>
  );
}
