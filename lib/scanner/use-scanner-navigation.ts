import { useNavigation, useRouter } from 'expo-router';

import { setProductPreview, type ProductPreview } from '../product/product-preview';
import { useAppServices } from '../services/services-context';

type ScannerNavigation = {
  closeScanner: () => void;
  openCart: () => void;
  openProduct: (product: ProductPreview) => void;
};

/** The scanner is a modal above the tabs. Every exit dismisses it, because a push would mount the tabs twice. */
export function useScannerNavigation(): ScannerNavigation {
  const { queryClient } = useAppServices();
  const navigation = useNavigation();
  const router = useRouter();

  function getSelectedTabName(): string {
    const tabsState = navigation.getState()?.routes.find((route) => route.name === '(tabs)')?.state;
    return tabsState?.routes[tabsState.index ?? 0]?.name ?? '(_home)';
  }

  function openProduct(product: ProductPreview): void {
    // The camera can report another code while the modal closes.
    if (!navigation.isFocused()) return;
    setProductPreview(queryClient, product);
    const pathname = `/(tabs)/${getSelectedTabName()}/product/[articleNumber]`;
    router.dismissTo({ pathname, params: { articleNumber: product.articleNumber } }, { withAnchor: true });
  }

  return {
    closeScanner: () => (router.canGoBack() ? router.back() : router.replace('/')),
    openCart: () => router.dismissTo('/cart'),
    openProduct,
  };
}
