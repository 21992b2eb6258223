import { LEGALITY_FORMATS, type Card, type CardFace, type Legality } from "@cardloft/rules/cards";
import { Fragment } from "react";
import { View } from "react-native";

import { ManaCost, SymbolText } from "../../../components/card";
import { Badge, Divider, Panel, SectionTitle, Text, TEXT_STYLES } from "../../../components/ui";
import type { ColorRole } from "../../../theme";
import { joinDetails } from "../labels";

function FaceText({ face }: { face: CardFace }) {
  const statistics = joinDetails([
    face.power !== undefined && `${face.power}/${face.toughness}`,
    face.loyalty !== undefined &&
      `${face.typeLine.includes("Battle") ? "Defence" : "Loyalty"} ${face.loyalty}`,
    face.hitPoints !== undefined && `${face.hitPoints} HP`,
  ]);
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Text variant="bodyStrong" className="flex-1">
          {face.name}
        </Text>
        <ManaCost manaCost={face.manaCost} />
      </View>
      <Text variant="captionStrong" color="subtle">
        {joinDetails([face.typeLine, statistics])}
      </Text>
      {face.rulesText
        .split("\n")
        .filter(Boolean)
        .map((paragraph, index) => (
          <Text key={index}>
            <SymbolText text={paragraph} fontSize={TEXT_STYLES.body.fontSize} />
          </Text>
        ))}
      {face.attacks?.map((attack, index) => (
        <View key={index} className="pt-1">
          <Text variant="bodyStrong">{joinDetails([attack.name, attack.damage])}</Text>
          <Text variant="caption" color="subtle">
            {attack.cost.join(", ")}
          </Text>
          {attack.text !== "" && <Text>{attack.text}</Text>}
        </View>
      ))}
    </View>
  );
}

/** The text of every face of a card. */
export function CardText({ card }: { card: Card }) {
  return (
    <>
      <SectionTitle title="Card text" />
      <Panel>
        {card.faces.map((face, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <FaceText face={face} />
          </Fragment>
        ))}
      </Panel>
    </>
  );
}

const LEGALITY_BADGES: Record<Legality, { label: string; colorRole: ColorRole }> = {
  legal: { label: "Legal", colorRole: "positive" },
  not_legal: { label: "Not legal", colorRole: "brand" },
  restricted: { label: "Restricted", colorRole: "warning" },
  banned: { label: "Banned", colorRole: "negative" },
};

export function Legalities({ card }: { card: Card }) {
  return (
    <>
      <SectionTitle title="Legality" />
      <Panel className="flex-row flex-wrap justify-between gap-y-2 p-4">
        {LEGALITY_FORMATS.map((format) => (
          <View key={format} className="min-w-[47%] flex-row items-center justify-between gap-1">
            <Text variant="caption" className="capitalize">
              {format}
            </Text>
            <Badge {...LEGALITY_BADGES[card.legalities[format]]} />
          </View>
        ))}
      </Panel>
    </>
  );
}
