import Constants from "expo-constants";
import { Image } from "expo-image";
import { View } from "react-native";

import appIcon from "../../../assets/brand/icon.png";
import { openLink } from "../../components/links";
import {
  BackHeader,
  ListItem,
  ListPanel,
  Panel,
  Screen,
  ScreenScrollView,
  SectionTitle,
  Text,
} from "../../components/ui";
import { DATA_CREDITS, FAN_PROJECT_NOTICES, LICENSE_CREDITS, type Credit } from "./credits";

function CreditList({ credits }: { credits: Credit[] }) {
  return (
    <ListPanel>
      {credits.map(({ name, detail, url }) => (
        <ListItem key={name} title={name} subtitle={detail} onPress={() => openLink(url)} />
      ))}
    </ListPanel>
  );
}

export function AboutScreen() {
  return (
    <Screen header={<BackHeader title="About" />}>
      <ScreenScrollView>
        <View className="items-center py-3">
          <View aria-hidden>
            <Image source={appIcon} style={{ width: 88, height: 88, borderRadius: 24 }} />
          </View>
          <Text variant="title" className="pt-2">
            Cardloft
          </Text>
          <Text variant="caption" color="subtle">
            Trading Card Toolbox · Version {Constants.expoConfig?.version}
          </Text>
        </View>
        <SectionTitle title="A fan project" />
        <Panel>
          {FAN_PROJECT_NOTICES.map((notice) => (
            <Text key={notice}>{notice}</Text>
          ))}
        </Panel>
        <SectionTitle title="Card data" />
        <CreditList credits={DATA_CREDITS} />
        <SectionTitle title="Licences" />
        <CreditList credits={LICENSE_CREDITS} />
      </ScreenScrollView>
    </Screen>
  );
}
