import { useNavigation, useRouter } from 'expo-router';

type StackRoute = { name: string; params?: { categoryId?: string } };

function isCategoryRoute({ name, params }: StackRoute, categoryId: string | null): boolean {
  if (categoryId === null) return name === 'catalog/index';
  return name === 'catalog/[categoryId]' && params?.categoryId === categoryId;
}

/**
 * Returns a function that pops the stack to a category (null for the top level), or opens it if it is
 * not in the stack. `router.dismissTo` does not serve here, because it ignores route parameters.
 */
export function useReturnToCategory(): (categoryId: string | null) => void {
  const navigation = useNavigation();
  const router = useRouter();

  return (categoryId) => {
    const routes: readonly StackRoute[] = navigation.getState()?.routes ?? [];
    const routeIndex = routes.findIndex((route) => isCategoryRoute(route, categoryId));
    if (routeIndex === -1) {
      router.navigate(categoryId === null ? '/catalog' : `/catalog/${categoryId}`, { withAnchor: true });
    } else {
      router.dismiss(routes.length - 1 - routeIndex);
    }
  };
}
