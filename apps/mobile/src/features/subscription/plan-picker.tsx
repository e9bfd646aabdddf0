import { PLAN_LABELS, STORE_LABELS } from '@planner/core/subscriptions/describe-subscription';
import type { Plan, StoreName } from '@planner/core/subscriptions/subscription';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { spacing, useTheme } from '../../ui/theme';
import type { PlanProduct } from './list-plan-products';
import { PlanOption } from './plan-option';
import { useBuyProductMutation, useListPlanProductsQuery } from './subscription-api';

function formatPrice({ displayPrice, plan }: PlanProduct): string {
  return `${displayPrice} a ${plan === 'yearly' ? 'year' : 'month'}`;
}

function getYearlySavingsPercent(products: PlanProduct[]): number {
  const monthlyPrice = products.find(({ plan }) => plan === 'monthly')?.price;
  const yearlyPrice = products.find(({ plan }) => plan === 'yearly')?.price;
  return monthlyPrice && yearlyPrice ? Math.floor(100 - (100 * yearlyPrice) / (12 * monthlyPrice)) : 0;
}

export function PlanPicker({ store }: { store: StoreName }) {
  const { colors } = useTheme();
  const { data: products = [], isFetching, refetch } = useListPlanProductsQuery();
  const [buyProduct, { data: outcome, isLoading: isBuying }] = useBuyProductMutation();
  const [selectedPlan, setSelectedPlan] = useState<Plan>();
  const selectedProduct = products.find(({ plan }) => plan === selectedPlan) ?? products[0];

  if (isFetching) {
    return <ActivityIndicator aria-label="Loading prices" color={colors.accent} style={styles.spinner} />;
  }
  if (selectedProduct === undefined) {
    return (
      <Banner
        tone="error"
        message="The prices didn’t load."
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    );
  }
  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={styles.options}>
        {products.map((product) => (
          <PlanOption
            key={product.id}
            title={PLAN_LABELS[product.plan]}
            price={formatPrice(product)}
            savingsPercent={product.plan === 'yearly' ? getYearlySavingsPercent(products) : 0}
            isSelected={product === selectedProduct}
            onPress={() => setSelectedPlan(product.plan)}
          />
        ))}
      </View>
      {outcome === 'pending' && (
        <Banner message="Your payment is pending. The subscription starts as soon as it goes through." />
      )}
      {outcome === 'unverified' && (
        <Banner message="We couldn’t confirm your purchase yet. We’ll keep trying, and you won’t be charged twice." />
      )}
      <Button label="Subscribe" isLoading={isBuying} onPress={() => void buyProduct(selectedProduct.id)} />
      <Text variant="caption" color="secondaryText" style={styles.terms}>
        {formatPrice(selectedProduct)}, starting today. Renews automatically unless you cancel in{' '}
        {STORE_LABELS[store]} at least 24 hours before the renewal date.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { minHeight: 250 },
  options: { gap: spacing.small },
  terms: { textAlign: 'center' },
});
