import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { NumberDialog } from '../../components/forms/NumberDialog';
import { Screen } from '../../components/layout/Screen';
import { TopBar } from '../../components/layout/TopBar';
import { ChoiceList } from '../../components/settings/ChoiceList';
import { isPlausiblePrice } from '../../config/currencies';
import { getPriceRule } from '../../config/inputRules';
import currencies from '../../data/currencies.json';
import {
  selectSettings,
  settingsChanged,
} from '../../store/slices/settingsSlice';

export function CurrencyScreen({ navigation }) {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const [unpricedCurrency, setUnpricedCurrency] = useState(null);

  function saveCurrency({ code }, pricePerKwh) {
    dispatch(settingsChanged({ currency: code, pricePerKwh }));
    navigation.goBack();
  }

  // Prices are not converted, so 0.30 EUR must not silently become 0.30 KRW.
  function selectCurrency(currency) {
    if (
      currency.code === settings.currency ||
      isPlausiblePrice(settings.pricePerKwh, currency)
    ) {
      saveCurrency(currency, settings.pricePerKwh);
    } else {
      setUnpricedCurrency(currency);
    }
  }

  return (
    <Screen topBar={<TopBar title="Currency" />}>
      <ChoiceList
        choices={currencies}
        selectedCode={settings.currency}
        searchLabel="Search currencies"
        noMatchMessage="Try the three-letter code, such as EUR."
        onSelect={selectCurrency}
      />
      {unpricedCurrency && (
        <NumberDialog
          rule={getPriceRule(unpricedCurrency.code)}
          message={`What do you pay in ${unpricedCurrency.code}?`}
          value={unpricedCurrency.startingPricePerKwh}
          onSave={pricePerKwh => saveCurrency(unpricedCurrency, pricePerKwh)}
          onDismiss={() => setUnpricedCurrency(null)}
        />
      )}
    </Screen>
  );
}
