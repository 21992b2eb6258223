import { useMutation } from "@tanstack/react-query";
import Images from "lucide-react-native/icons/images";

import {
  Button,
  IconBadge,
  ListItem,
  showErrorToast,
  showToast,
  useConfirmation,
} from "../../components/ui";
import { useServices } from "../../services";

export function ImageCacheItem() {
  const { imageCache } = useServices();
  const requestConfirmation = useConfirmation();
  const clearing = useMutation({
    mutationFn: () => imageCache.clear(),
    onSuccess: () => showToast("Saved card images cleared"),
    onError: () => showErrorToast("The images couldn't be cleared. Please try again."),
  });

  async function confirmClearing() {
    const isConfirmed = await requestConfirmation({
      title: "Clear card images?",
      message: "This frees up space. Each image downloads again when you next see its card online.",
      confirmLabel: "Clear images",
    });
    if (isConfirmed) {
      clearing.mutate();
    }
  }

  return (
    <ListItem
      title="Card images"
      subtitle="Kept for offline use"
      leading={<IconBadge icon={Images} colorRole="informative" size={40} />}
      trailing={
        <Button
          label="Clear"
          accessibilityLabel="Clear saved card images"
          variant="tonal"
          size="small"
          isLoading={clearing.isPending}
          onPress={() => void confirmClearing()}
        />
      }
    />
  );
}
