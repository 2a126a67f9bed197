import { Stack } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup, Notice, radii, Screen, Section, Skeleton, spacing, useLayout } from '@/design-system';
import { normalizeQuantity } from '@/domain/quantity';
import { getErrorBody } from '@/lib/api/api-error';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useOpenProduct } from '@/lib/product/product-preview';
import { useProductDetail } from '@/lib/product/use-product-detail';
import { usePullToRefresh } from '@/lib/query/use-pull-to-refresh';

import { ListSkeleton } from '../list/list-skeleton';
import { SuccessorRow } from '../product/successor-row';
import { ConnectionBanner } from '../state/connection-banner';
import { QueryContent } from '../state/query-content';
import { Availability } from './availability';
import { ImageGallery } from './image-gallery';
import { ProductActions } from './product-actions';
import { ProductBadges } from './product-badges';
import { ProductData } from './product-data';
import { ProductNotFound } from './product-not-found';
import { ProductSummary } from './product-summary';
import { PurchaseBar } from './purchase-bar';

const GALLERY_HEIGHTS = { compact: 120, regular: 188, wide: 272 };

type ProductDetailProps = {
  articleNumber: string;
  /** True in the detail pane of a split view, which has no native header. */
  isEmbedded?: boolean;
};

export const ProductDetail = memo(function ProductDetail(props: ProductDetailProps): ReactNode {
  return <ProductScreen key={props.articleNumber} {...props} />;
});

function ProductScreen({ articleNumber, isEmbedded }: ProductDetailProps): ReactNode {
  const { t } = useI18n();
  const galleryHeight = useGalleryHeight();
  const openProduct = useOpenProduct();
  const { product, productQuery, stockQuery } = useProductDetail(articleNumber);
  // Fresh data can bring another pack size, so the quantity is derived on every render.
  const [selectedQty, setSelectedQty] = useState(1);
  const { qty } = normalizeQuantity(selectedQty, product?.packSize ?? 1);
  const pullToRefresh = usePullToRefresh(() => Promise.all([productQuery.refetch(), stockQuery.refetch()]));

  if (!product && getErrorBody(productQuery.error)?.code === 'NOT_FOUND') return <ProductNotFound />;

  return (
    <Screen
      edges={isEmbedded ? ['top'] : []}
      width="detail"
      isScrollable
      {...pullToRefresh}
      header={isEmbedded && product && <ProductActions product={product} qty={qty} />}
      footer={
        product &&
        !product.isDiscontinued && <PurchaseBar product={product} qty={qty} onQtyChange={setSelectedQty} />
      }
    >
      {!isEmbedded && product && (
        <Stack.Screen options={{ headerRight: () => <ProductActions product={product} qty={qty} /> }} />
      )}
      {product && <ConnectionBanner query={productQuery.data && productQuery} />}
      <QueryContent query={{ ...productQuery, data: product }} skeleton={<ProductSkeleton />}>
        {(loadedProduct) => (
          <>
            <View style={styles.overview}>
              <View style={[styles.gallery, { minHeight: galleryHeight }]}>
                <ImageGallery imageUrls={loadedProduct.imageUrls} />
                <ProductBadges product={loadedProduct} />
              </View>
              <View style={styles.summary}>
                <ProductSummary product={loadedProduct} quotation={loadedProduct.metalQuotation} />
                {loadedProduct.isDiscontinued ? (
                  <Notice tone="warning" message={t.productDetail.discontinuedNotice} />
                ) : (
                  <Availability product={loadedProduct} stockQuery={stockQuery} />
                )}
              </View>
            </View>
            {loadedProduct.successor && (
              <Section title={t.product.successor}>
                <ListGroup>
                  <SuccessorRow product={loadedProduct.successor} onPress={openProduct} />
                </ListGroup>
              </Section>
            )}
            <ProductData product={loadedProduct} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function useGalleryHeight(): number {
  const { isCompact, isWide } = useLayout();
  if (isWide) return GALLERY_HEIGHTS.wide;
  return isCompact ? GALLERY_HEIGHTS.compact : GALLERY_HEIGHTS.regular;
}

function ProductSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={useGalleryHeight()} radius="offer" />
      <Skeleton width="55%" />
      <Skeleton width="85%" height={24} />
      <Skeleton width="40%" height={32} />
      <ListSkeleton rowCount={2} lineCount={2} imageSize={32} />
      <ListSkeleton rowCount={4} lineCount={1} />
    </>
  );
}

// Gallery and summary wrap into one column wherever both base widths do not fit.
const styles = StyleSheet.create({
  overview: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.md },
  gallery: { flexBasis: 280, flexGrow: 2, overflow: 'hidden', borderRadius: radii.offer },
  summary: { flexBasis: 340, flexGrow: 3, flexShrink: 1, gap: spacing.md },
});
