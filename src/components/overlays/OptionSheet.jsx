import { ScrollView, View } from 'react-native';
import { RadioRow } from '../ListRow';
import { Overlay } from './Overlay';
import { Sheet } from './Sheet';

/** A single choice among `options`, each a `value` with ListRow props. */
export function OptionSheet({
  isVisible,
  title,
  options,
  value,
  onChange,
  onClose,
  children,
}) {
  function chooseOption(optionValue) {
    onChange(optionValue);
    onClose();
  }

  return (
    <Overlay onClose={onClose}>
      {isVisible && (
        <Sheet title={title} onClose={onClose}>
          <ScrollView>
            <View role="radiogroup">
              {options.map(({ value: optionValue, ...rowProps }) => (
                <RadioRow
                  key={String(optionValue)}
                  {...rowProps}
                  isSelected={optionValue === value}
                  onPress={() => chooseOption(optionValue)}
                />
              ))}
            </View>
            {children}
          </ScrollView>
        </Sheet>
      )}
    </Overlay>
  );
}
