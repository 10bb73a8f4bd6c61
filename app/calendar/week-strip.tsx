import { daysInWeek } from "date-fns/constants";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { DEVICE_LOCALE } from "@/lib/device/device-locale";
import { getWeekRange } from "@/shared/scheduling/calendar-period";
import { addDaysToDate, countDaysBetween, listDates, type LocalDate } from "@/shared/scheduling/local-date";
import { WeekStripDate } from "./week-strip-date";

const SWIPE_ACTIVATION_DISTANCE = 12;
/** A released swipe counts as having continued at its speed for this long. */
const MOMENTUM_DURATION_SEC = 0.25;
/** The part of the strip's width that a swipe must cover to change the week. */
const MIN_SWIPE_FRACTION = 0.25;

interface WeekStripProps {
  date: LocalDate;
  /** The date with a filled circle. */
  highlightedDate: LocalDate;
  today: LocalDate;
  width: number;
  onDatePress: (date: LocalDate) => void;
  /** Receives `date` moved by one week. */
  onSwipe: (date: LocalDate) => void;
}

interface WeekPageProps extends Omit<WeekStripProps, "onSwipe"> {
  isCurrent: boolean;
  /** The index of the week in view. It has a fraction during a swipe. */
  scrollPosition: SharedValue<number>;
}

/** Returns a number that rises by one from each week to the next. */
function getWeekIndex(date: LocalDate): number {
  const { firstDate } = getWeekRange(date, DEVICE_LOCALE.firstWeekday);
  return Math.floor(countDaysBetween("2000-01-01", firstDate) / daysInWeek);
}

function WeekPage(props: WeekPageProps): ReactNode {
  const { highlightedDate, today, width, isCurrent, scrollPosition, onDatePress } = props;
  const weekIndex = getWeekIndex(props.date);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (weekIndex - scrollPosition.get()) * width }],
  }));

  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, !isCurrent && styles.adjacentPage, positionStyle]}>
      {listDates(getWeekRange(props.date, DEVICE_LOCALE.firstWeekday)).map((date) => (
        <WeekStripDate
          key={date}
          date={date}
          isToday={date === today}
          isHighlighted={date === highlightedDate}
          disabled={!isCurrent}
          onPress={onDatePress}
        />
      ))}
    </Animated.View>
  );
}

export function WeekStrip({ onSwipe, ...pageProps }: WeekStripProps): ReactNode {
  const { date, width } = pageProps;
  const weekIndex = getWeekIndex(date);
  const scrollPosition = useSharedValue(weekIndex);
  useEffect(() => scrollPosition.set(withTiming(weekIndex)), [scrollPosition, weekIndex]);

  function moveByWeeks(weekCount: number): void {
    onSwipe(addDaysToDate(date, weekCount * daysInWeek));
  }

  const swipeGesture = Gesture.Pan()
    .withTestId("week-swipe")
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => scrollPosition.set(weekIndex - clamp(translationX / width, -1, 1)))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const swipeFraction = -(translationX + velocityX * MOMENTUM_DURATION_SEC) / width;
      const weekCount = isReleased && Math.abs(swipeFraction) > MIN_SWIPE_FRACTION ? Math.sign(swipeFraction) : 0;
      scrollPosition.set(withTiming(weekIndex + weekCount));
      if (weekCount !== 0) scheduleOnRN(moveByWeeks, weekCount);
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View role="radiogroup" aria-label="Date" collapsable={false} style={[styles.strip, { width }]}>
        {[-1, 0, 1].map((weekOffset) => (
          <WeekPage
            key={weekIndex + weekOffset}
            {...pageProps}
            date={addDaysToDate(date, weekOffset * daysInWeek)}
            isCurrent={weekOffset === 0}
            scrollPosition={scrollPosition}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { alignSelf: "flex-end", overflow: "hidden" },
  page: { flexDirection: "row" },
  adjacentPage: { position: "absolute", inset: 0 },
});
