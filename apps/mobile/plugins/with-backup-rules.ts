import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from "expo/config-plugins";

/** The user's database with its log. The catalog alone would exceed Android's quota of 25 MB. */
const INCLUDE_RULES = ["cardloft.db", "cardloft.db-wal"]
  .map((fileName) => `<include domain="file" path="SQLite/${fileName}" />`)
  .join("");

/** Android 11 and earlier read the first resource, and later versions the second. */
const XML_BY_RESOURCE_NAME = {
  backup_rules: `<full-backup-content>${INCLUDE_RULES}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${INCLUDE_RULES}</cloud-backup>
  <device-transfer>${INCLUDE_RULES}</device-transfer>
</data-extraction-rules>`,
};

const withRuleResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(directory, { recursive: true });
      for (const [resourceName, xml] of Object.entries(XML_BY_RESOURCE_NAME)) {
        await writeFile(path.join(directory, `${resourceName}.xml`), xml);
      }
      return modConfig;
    },
  ]);

/** Puts the user's database, and nothing else, into Android's backup and device transfer. */
const withBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleResources(config), (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      "android:fullBackupContent": "@xml/backup_rules",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
    return modConfig;
  });

export default withBackupRules;
