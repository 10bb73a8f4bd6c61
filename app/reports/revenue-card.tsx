import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { formatPrice } from "@/lib/format/price";
import type { Report, ReportPeriod } from "@/shared/schemas/report";
import { describeRevenueChange } from "./describe-revenue-change";
import { RevenueChart } from "./revenue-chart";

interface RevenueCardProps {
  report: Report;
  period: ReportPeriod;
  isInProgress: boolean;
}

export function RevenueCard({ report, period, isInProgress }: RevenueCardProps): ReactNode {
  const { revenueMinor, previousRevenueMinor, currency, days } = report;
  const change = describeRevenueChange(revenueMinor, previousRevenueMinor);
  const comparedPeriod = isInProgress ? `by this time last ${period}` : `the ${period} before`;

  return (
    <Card>
      <View accessible>
        <Text variant="secondary" color="textSecondary">
          {isInProgress ? "Completed revenue so far" : "Completed revenue"}
        </Text>
        <View style={styles.total}>
          <Text variant="display" maxFontSizeMultiplier={1.3}>
            {formatPrice(revenueMinor, currency)}
          </Text>
          {change && <Badge {...change} />}
        </View>
        {change && (
          <Text variant="secondary" color="textSecondary">
            vs {formatPrice(previousRevenueMinor, currency)} {comparedPeriod}
          </Text>
        )}
      </View>
      {revenueMinor > 0 && <RevenueChart period={period} days={days} currency={currency} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.smallGap },
});
