import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Download from "lucide-react-native/icons/download";
import Info from "lucide-react-native/icons/info";
import RefreshCw from "lucide-react-native/icons/refresh-cw";

import { describeApiError } from "../../api";
import { formatDate, formatInteger } from "../../components/format";
import {
  Banner,
  Button,
  ListItem,
  ListPanel,
  Panel,
  ProgressBar,
  Sheet,
  Text,
} from "../../components/ui";
import { useIsOnline, useServices } from "../../services";
import type { CatalogRelease } from "./install-catalog";
import type { useCatalogDownload } from "./use-catalog-download";
import { useCatalogRelease } from "./use-catalog-release";

type CatalogDownloadState = ReturnType<typeof useCatalogDownload>;

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(1)} MB`;
}

function UpdateOffer(props: { release: CatalogRelease; download: CatalogDownloadState }) {
  const { release, download } = props;
  const totalSize = formatMegabytes(release.byteCount);
  if (download.isRunning) {
    const fraction = Math.min(1, download.receivedByteCount / release.byteCount);
    return (
      <>
        <Panel>
          <Text variant="captionStrong" isTabular>
            {fraction < 1
              ? `Downloading ${formatMegabytes(download.receivedByteCount)} of ${totalSize}`
              : "Installing…"}
          </Text>
          <ProgressBar label="Download progress" fraction={fraction} />
          <Text variant="caption" color="subtle">
            You can close this and keep using Cardloft.
          </Text>
        </Panel>
        <Button
          label="Cancel download"
          variant="tonal"
          isDisabled={fraction === 1}
          onPress={download.cancelDownload}
        />
      </>
    );
  }
  return (
    <>
      {download.hasFailed ? (
        <Banner
          icon={CircleAlert}
          colorRole="negative"
          message="The update failed, so nothing was changed. Check your connection and free space, then try again."
        />
      ) : (
        <Banner
          icon={Info}
          message={`The catalogue of ${formatDate(release.builtAt)} is ready. Your cards and decks stay as they are.`}
        />
      )}
      <Button
        label={`Download · ${totalSize}`}
        icon={Download}
        onPress={() => download.startDownload(release)}
      />
    </>
  );
}

function UpdateCheck() {
  const { status, releaseQuery } = useCatalogRelease();
  const { error, isSuccess, isFetching, refetch } = releaseQuery;
  return (
    <>
      {error && (
        <Banner icon={CircleAlert} colorRole="negative" message={describeApiError(error)} />
      )}
      {isSuccess && status === "current" && (
        <Banner icon={CircleCheck} colorRole="positive" message="You have the newest catalogue." />
      )}
      {isSuccess && status === "incompatible" && (
        <Banner icon={Info} message="Update Cardloft to get the newest catalogue." />
      )}
      <Button
        label="Check for updates"
        icon={RefreshCw}
        variant="tonal"
        isLoading={isFetching}
        onPress={() => void refetch()}
      />
    </>
  );
}

function UpdateSection({ download }: { download: CatalogDownloadState }) {
  const { apiUrl } = useServices();
  const isOnline = useIsOnline();
  const { release, status } = useCatalogRelease();
  if (apiUrl === null) {
    return <Banner icon={Info} message="New cards arrive with updates of Cardloft." />;
  }
  if (!isOnline && !download.isRunning) {
    return (
      <Banner
        icon={CloudOff}
        colorRole="warning"
        message="You're offline. Connect to get new cards."
      />
    );
  }
  if (release && status === "available") {
    return <UpdateOffer release={release} download={download} />;
  }
  return <UpdateCheck />;
}

export function CatalogSheet(props: { download: CatalogDownloadState; onClose: () => void }) {
  const { installedInfo } = useCatalogRelease();
  const facts = installedInfo && {
    Version: formatDate(installedInfo.builtAt),
    Printings: formatInteger(installedInfo.printingCount),
    "Prices from": installedInfo.priceDate ? formatDate(installedInfo.priceDate) : "None",
  };
  return (
    <Sheet isOpen title="Card catalogue" subtitle="Stored on this phone" onClose={props.onClose}>
      <ListPanel>
        {Object.entries(facts ?? {}).map(([label, value]) => (
          <ListItem key={label} title={label} trailing={<Text color="subtle">{value}</Text>} />
        ))}
      </ListPanel>
      <UpdateSection download={props.download} />
    </Sheet>
  );
}
